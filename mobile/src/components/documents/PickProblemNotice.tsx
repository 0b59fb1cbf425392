import { MAX_DOCUMENT_MB } from '@warranty-garage/domain';
import { Linking } from 'react-native';

import type { ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { PickProblem } from '@/hooks/useFilePicker';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { isApiError } from '@/services/api/errors';
import type { RefusedFile } from '@/services/device/picked-file';

interface Props {
  problem: PickProblem | undefined;
  /** Offered in place of a PDF that is too large. */
  onUseLink?: () => void;
}

const words = t.documents.sources;
const SETTINGS: ButtonProps = { label: words.openSettings, icon: 'settings', onPress: () => Linking.openSettings() };

/** An oversized file isn't read, so its type is taken from its name. */
const isOversizedPdf = ({ reason, name }: RefusedFile) => reason === 'too_large' && /\.pdf$/i.test(name);

export function PickProblemNotice({ problem, onUseLink }: Props) {
  const format = useFormat();
  if (!problem) return null;
  if (problem.kind === 'denied') {
    return (
      <Notice tone="bad" title={words.denied[problem.source === 'camera' ? 'camera' : 'photos']} action={SETTINGS} />
    );
  }
  if (problem.kind === 'failed') {
    return <Notice tone="bad" title={isApiError(problem.error) ? problem.error.message : words.failed} />;
  }

  const { refused, overLimit, limit } = problem;
  const reasons = refused.map(({ reason, name, sizeBytes }) =>
    words.refused[reason](name || words.unnamed, format.fileSize(sizeBytes), MAX_DOCUMENT_MB),
  );
  if (overLimit > 0) reasons.push(words.overLimit(overLimit, limit));
  const title = reasons.join('\n');
  if (!onUseLink || !refused.some(isOversizedPdf)) return <Notice tone="bad" title={title} />;
  const action: ButtonProps = { label: t.documents.form.useLink, icon: 'link', onPress: onUseLink };
  return <Notice tone="bad" title={title} message={t.documents.form.offerLink} action={action} />;
}
