import { LeaveButtons } from '@/components/account/LeaveButtons';
import { UnitSettings } from '@/components/account/UnitSettings';
import { CallButton } from '@/components/ui/CallButton';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDeployment, useMe } from '@/hooks/useMe';
import { t } from '@/i18n';

const words = t.account.profile;

export function ProfileScreen() {
  const { name, email } = useMe();
  const deployment = useDeployment();
  return (
    <Screen title={words.title} back="/">
      <ScrollBody>
        <ListCard icon="person" title={name} subtitle={email} />
        <UnitSettings />
        {deployment?.administratorPhone ? (
          <Section icon="message" title={words.help}>
            <Card>
              <Text tone="muted">{words.helpBody(deployment.administratorName)}</Text>
              <CallButton phone={deployment.administratorPhone} />
            </Card>
          </Section>
        ) : null}
        <LeaveButtons />
      </ScrollBody>
    </Screen>
  );
}
