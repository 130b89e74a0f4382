import { useEntitlement } from '@/hooks/entitlement/use-entitlement';
import { useRegion } from '@/hooks/units/use-region';
import { useServices } from '@/hooks/use-services';
import { describeEntitlement } from '@/utils/entitlement/describe-entitlement';

import { Icon } from '../ui/icon';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { showToast } from '../ui/toast';

function showManageError() {
  showToast({
    tone: 'danger',
    message: 'Couldn’t open the store. Look under Subscriptions in your store account.',
  });
}

export function SubscriptionSection() {
  const { entitlementService } = useServices();
  const { data: entitlement } = useEntitlement();
  const { timeZone } = useRegion();
  return (
    <Section title="Subscription">
      <ListGroup>
        <ListRow
          icon={entitlement?.state === 'grace' ? 'warning' : 'subscription'}
          title="Manage subscription"
          subtitle={entitlement && describeEntitlement(entitlement, timeZone)}
          trailing={<Icon name="externalLink" size={16} color="muted" />}
          onPress={() => void entitlementService.manage().catch(showManageError)}
        />
      </ListGroup>
    </Section>
  );
}
