import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';

/** Describes one kind of export. The children are its state and actions. */
export function ExportCard({icon, title, message, error, children}) {
  const {formatError} = useFormatter();
  return (
    <Card>
      <Row>
        <Icon name={icon} size={26} />
        <Fill>
          <Text role="heading" aria-level={2} variant="cardTitle">
            {title}
          </Text>
        </Fill>
      </Row>
      <Text color="secondaryText">{message}</Text>
      <Notice tone="error" message={error && formatError(error)} />
      {children}
    </Card>
  );
}
