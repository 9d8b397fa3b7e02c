import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useIsOffline} from '../../session/SessionContext';

/** Describes one kind of export. The children are its state and actions. Offline, OfflineNotice replaces `error`. */
export function ExportCard({icon, title, message, error, children}) {
  const {formatError} = useFormatter();
  const isOffline = useIsOffline();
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
      <Notice tone="error" message={!isOffline && error && formatError(error)} />
      {children}
    </Card>
  );
}
