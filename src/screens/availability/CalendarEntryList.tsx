import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import type { CalendarEntry } from '@/services/availabilityService';
import { ENTRY_APPEARANCES } from './MonthGrid';

interface CalendarEntryListProps {
  entries: CalendarEntry[];
  onPressEntry: (entry: CalendarEntry) => void;
}

export function CalendarEntryList({ entries, onPressEntry }: CalendarEntryListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();

  function renderEntry(entry: CalendarEntry): ReactElement {
    const dates = formatDateRange(entry.startDate, entry.endDate);
    const pressEntry = (): void => onPressEntry(entry);
    return entry.dispatchId ? (
      <ListRow
        key={entry.id}
        leading={<IconTile {...ENTRY_APPEARANCES.dispatch} />}
        title={dates}
        subtitle={`${t('fleet.calendar.dispatch')} · ${entry.siteName}`}
        onPress={pressEntry}
      />
    ) : (
      <ListRow
        key={entry.id}
        leading={<IconTile {...ENTRY_APPEARANCES.unavailable} />}
        title={dates}
        subtitle={t('fleet.calendar.unavailable')}
        trailing={<IconButton icon={X} label={t('fleet.calendar.remove', { dates })} onPress={pressEntry} />}
      />
    );
  }

  if (entries.length === 0) {
    return (
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('fleet.calendar.empty')}
      </AppText>
    );
  }
  return <RowGroup>{entries.map(renderEntry)}</RowGroup>;
}
