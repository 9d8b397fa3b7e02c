import {useTranslation} from 'react-i18next';
import {Fill, Row} from '../layout';
import {Text} from '../Text';
import {useFormatter} from '../useFormatter';
import {TypeIcon} from './TypeIcon';

/** The type's icon, the product, the type and the brand. */
export function ApplicationHeading({application, trailing}) {
  const {t} = useTranslation();
  const {formatProductName} = useFormatter();
  return (
    <Row>
      <TypeIcon type={application.type} />
      <Fill>
        <Text variant="cardTitle">{formatProductName(application)}</Text>
        <Text variant="caption" color="secondaryText">
          {[t(`types.${application.type}`), application.brand].filter(Boolean).join(' · ')}
        </Text>
      </Fill>
      {trailing}
    </Row>
  );
}
