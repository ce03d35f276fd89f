import Columns3 from 'lucide-react-native/icons/columns-3';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { MAX_CATEGORY_NAME_LENGTH } from '@/lib/categories/category-name';
import { MAX_TAG_NAME_LENGTH } from '@/lib/tags/tag-name';
import { formatCount } from '@/lib/text/format-count';
import { MAX_NOTE_LENGTH } from '@/lib/transactions/transaction-limits';
import { useRegion } from '@/services/region-provider';

import type { ImportPreview } from './create-import-preview';

interface PreviewNoticesProps {
  preview: ImportPreview;
  onOpenColumns: () => void;
}

/** More new categories than this suggest that the category column holds notes. */
const PLAUSIBLE_CATEGORY_COUNT = 100;

export function PreviewNotices({ preview, onOpenColumns }: PreviewNoticesProps): ReactNode {
  const region = useRegion();
  const { isMappingInferred, newCategories, roundedCount, truncatedCount } = preview;
  const columnActions = [{ label: 'Check columns', onPress: onOpenColumns }];
  return (
    <>
      {isMappingInferred && (
        <Banner
          icon={Columns3}
          tone="warning"
          title="Columns matched by their contents"
          message="This file has no headings that Tallyslip knows."
          actions={columnActions}
        />
      )}
      {newCategories.length > PLAUSIBLE_CATEGORY_COUNT && (
        <Banner
          icon={Columns3}
          tone="warning"
          title={`This would add ${formatCount(newCategories.length, 'category', region)}`}
          message="The category column may be the wrong one."
          actions={columnActions}
        />
      )}
      {roundedCount > 0 && (
        <Banner
          icon={Info}
          tone="neutral"
          title={`${formatCount(roundedCount, 'amount', region)} rounded`}
          message="The file has more decimals than the currency does."
        />
      )}
      {truncatedCount > 0 && (
        <Banner
          icon={Info}
          tone="neutral"
          title={`Text shortened in ${formatCount(truncatedCount, 'entry', region)}`}
          message={`A note keeps ${MAX_NOTE_LENGTH} characters, a category ${MAX_CATEGORY_NAME_LENGTH} and a tag ${MAX_TAG_NAME_LENGTH}.`}
        />
      )}
    </>
  );
}
