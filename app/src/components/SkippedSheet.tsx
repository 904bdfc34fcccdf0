import { type Skipped, translate } from '@housing/domain';
import type { ReactElement, ReactNode } from 'react';
import { format, language, t } from '@/i18n';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Note } from './Feedback';
import { Row } from './Layout';
import { Badge } from './Pill';
import { Sheet } from './sheets/Sheet';
import { Text } from './Text';

const NAMES_SHOWN = 12;

/** Who was passed over, grouped by the reason. */
export function SkippedGroups({ skipped }: { skipped: readonly Skipped[] }): ReactElement[] {
  return [...new Set(skipped.map(({ reason }) => reason))].map((reason) => {
    const group = skipped.filter((each) => each.reason === reason);
    const named = group.filter(({ name }) => name).slice(0, NAMES_SHOWN);
    const more = group.length - named.length;
    return (
      <Card key={reason} gap="xs">
        <Row>
          <Text variant="strong" grow>
            {translate(language, reason)}
          </Text>
          <Badge tone="caution" label={t('common.workers', { count: group.length })} />
        </Row>
        {named.map(({ workerId, name }) => (
          <Text key={workerId} variant="detail">
            {name}
          </Text>
        ))}
        {named.length > 0 && more > 0 && (
          <Text variant="label" ink="second">
            {t('common.andMore', { number: format.number(more) })}
          </Text>
        )}
      </Card>
    );
  });
}

interface SkippedSheetProps {
  title: string;
  /** Says what was done, such as "Released: 38 workers". Leave it out when nothing was. */
  summary?: string;
  skipped: readonly Skipped[];
  onClose: () => void;
  /** A next step to offer, which `children` explain. */
  action?: ButtonProps;
  secondAction?: ButtonProps;
  error?: string;
  children?: ReactNode;
}

/** The result of a bulk call: what was done, and who was skipped and why. */
export function SkippedSheet(props: SkippedSheetProps): ReactElement {
  const { summary, skipped, children, ...sheet } = props;
  return (
    <Sheet
      {...sheet}
      footer={!sheet.action && <Button label={t('common.done')} onPress={sheet.onClose} />}
    >
      {summary ? <Note tone="good" icon="checkmark-circle" message={summary} /> : null}
      {children}
      {skipped.length > 0 && (
        <Text variant="heading" role="heading" aria-level={2}>
          {t('common.skipped', { number: format.number(skipped.length) })}
        </Text>
      )}
      <SkippedGroups skipped={skipped} />
    </Sheet>
  );
}
