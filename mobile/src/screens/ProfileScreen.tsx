import { LeaveButtons } from '@/components/account/LeaveButtons';
import { ProfileCard } from '@/components/account/ProfileCard';
import { UnitSettings } from '@/components/account/UnitSettings';
import { CallButton } from '@/components/ui/CallButton';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDeployment } from '@/hooks/useMe';
import { t } from '@/i18n';

const words = t.account.profile;

export function ProfileScreen() {
  const deployment = useDeployment();
  return (
    <Screen title={words.title} back="/">
      <ScrollBody>
        <ProfileCard />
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
