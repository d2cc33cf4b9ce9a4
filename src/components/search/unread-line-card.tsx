import type { UnreadLine } from '@darbak/core/locations/message';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSharing } from '@/hooks/search/use-place-sharing';
import { formatNote } from '@/lib/route/planned-stop';
import { isWebUrl } from '@/lib/search/incoming-urls';
import { IconButton } from '../ui/button';
import { MapPinOff } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowContent } from '../ui/list';

export function UnreadLineCard({ line: { text, reason, url = '' } }: { line: UnreadLine }): ReactNode {
  const { t } = useTranslation();
  const { openLink } = usePlaceSharing();
  return (
    <Row backgroundColor="$surface" borderRadius="$card" paddingInlineStart={14} paddingInlineEnd={4}>
      <RowContent
        icon={MapPinOff}
        tone="neutral"
        title={formatNote(text)}
        subtitle={t(`search.problems.${reason}.title`)}
      />
      {isWebUrl(url) && (
        <IconButton icon={ExternalLink} color="accent" label={t('search.openLink')} onPress={() => openLink(url)} />
      )}
    </Row>
  );
}
