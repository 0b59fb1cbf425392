import { type Contract, phoneLines } from '@warranty-garage/domain';
import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useDeployment } from '@/hooks/useMe';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { CallButton } from '@/components/ui/CallButton';
import { Card, RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function Steps({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, at) => (
        <Row key={at} gap="gap" align="flex-start">
          <View style={styles.bubble}>
            <Text variant="chip" tone="accent">
              {at + 1}
            </Text>
          </View>
          <Text style={styles.step}>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function ClaimSteps({ steps }: { steps: string[] }) {
  if (steps.length === 0) return null;
  return (
    <Section title={t.products.steps} icon="repair">
      <Steps steps={steps} />
    </Section>
  );
}

export function Duties({ contract: { product, addOns = [] } }: { contract: Contract }) {
  const duties = [...new Set([product, ...addOns].flatMap((each) => each?.duties ?? []))];
  if (duties.length === 0) return null;
  return (
    <Section title={t.contracts.duties} icon="receipt">
      <Steps steps={duties} />
    </Section>
  );
}

/** The contract's lines or, when it has none, the administrator's own. */
export function Phones({ contract }: { contract: Contract }) {
  const words = t.products.phones;
  const { administratorName, administratorPhone } = useDeployment() ?? {};
  const lines = phoneLines(contract).map((phone) => ({ ...phone, name: words[phone.purpose] }));
  const fallback = { name: administratorName ?? words.administrator, number: administratorPhone, hours: null };
  const shown = lines.length > 0 ? lines : [fallback];
  if (!shown[0]?.number) return null;
  return (
    <Section title={words.title} icon="call">
      <RowsCard>
        {shown.map(({ name, number, hours }, at) => (
          <ListRow
            key={at}
            title={name}
            subtitle={hours ?? undefined}
            trailing={number && <CallButton compact phone={number} label={number} />}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    minWidth: space.lg,
    minHeight: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent.tint,
  },
  step: { flex: 1 },
}));
