import type { Manual, ManualPage } from '@warranty-garage/domain';
import type { PageHit } from '@warranty-garage/domain/manuals/search/manual-index';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { Places } from '@/hooks/useManualPlaces';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { Card, HeroCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BookmarkButton } from './BookmarkButton';
import { coveredModels } from './manual-title';
import { MarkedText } from './MarkedText';
import { Remark } from './Remark';

interface Props {
  hit: PageHit & ManualPage;
  manual: Manual;
  isBest: boolean;
  places: Places;
  onOpen: () => void;
  onReadText: () => void;
}

const words = t.manuals.page;

export function HitCard({ hit, manual, isBest, places, onOpen, onReadText }: Props) {
  const Frame = isBest ? HeroCard : Card;
  const printed = hit.printedPage && hit.printedPage !== String(hit.page) && words.printed(hit.printedPage);
  return (
    <Frame testID="manual-hit" style={styles.card}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <Row align="flex-start">
          <Column grow gap="none">
            <Text variant={isBest ? 'heading' : 'strong'} numberOfLines={3}>
              {hit.section ?? manual.title}
            </Text>
            {hit.parentSection ? (
              <Text variant="caption" numberOfLines={1}>
                {hit.parentSection}
              </Text>
            ) : null}
          </Column>
          <Chip label={words.number(hit.page)} tone="accent" />
        </Row>
        <MarkedText pieces={hit.snippet} variant="label" tone="muted" numberOfLines={4} style={styles.snippet} />
        {manual.differs && (
          <Remark icon="warning" tone="warning">
            {t.manuals.near.label(manual.differs, coveredModels(manual))}
          </Remark>
        )}
      </Touchable>
      <Row gap="none" style={styles.footer}>
        <Text variant="caption" numberOfLines={1} style={styles.grow}>
          {[printed, hit.section !== null && manual.title].filter(Boolean).join(' · ')}
        </Text>

        <Button
          compact
          variant="plain"
          icon="plainText"
          label={words.asText}
          aria-label={words.asTextLabel(hit.page)}
          onPress={onReadText}
        />
        <BookmarkButton place={hit} places={places} />
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { paddingHorizontal: space.md, paddingTop: space.md, gap: space.sm },
  grow: { flex: 1 },
  snippet: { fontWeight: '400' },
  footer: { paddingLeft: space.md, paddingRight: space.xs, paddingBottom: space.xs },
});
