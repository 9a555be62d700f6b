import { isSupportedTimeZone } from '@all-one/domain/calendar';
import { normalizeText } from '@all-one/domain/common';
import { rawTimeZones } from '@vvo/tzdb';
import { useState, type ReactNode } from 'react';
import { useTimeZone } from '../../../services';
import { ListRow, SearchBar, Sheet } from '../../../ui';
import { formatZoneName } from './format-zone-name';

const MAX_RESULT_COUNT = 20;

const ZONES = [
  {
    name: 'UTC',
    description: 'Coordinated Universal Time',
    searchText: 'utc gmt coordinated universal time',
  },
  ...rawTimeZones.map(({ name, group, countryName, alternativeName, mainCities, abbreviation }) => ({
    name,
    description: `${countryName} · ${alternativeName}`,
    searchText: normalizeText(
      [...group.map(formatZoneName), ...mainCities, countryName, alternativeName, abbreviation, name].join(
        ' ',
      ),
    ),
  })),
];

/** Zones whose own name or description matches come before those that match by another city. */
function searchZones(text: string): typeof ZONES {
  const hasMatchingWord = (words: string): boolean => ` ${words}`.includes(` ${normalizeText(text)}`);
  const matches = ZONES.filter(({ searchText }) => hasMatchingWord(searchText));
  const bestMatches = matches.filter(({ name, description }) =>
    hasMatchingWord(normalizeText(`${formatZoneName(name)} ${description}`)),
  );
  return [...new Set([...bestMatches, ...matches])]
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ name }) => isSupportedTimeZone(name));
}

interface TimeZoneSheetProps {
  readonly onSelect: (timeZone: string) => void;
  readonly onDismiss: () => void;
}

export function TimeZoneSheet({ onSelect, onDismiss }: TimeZoneSheetProps): ReactNode {
  const deviceZone = useTimeZone();
  const [searchText, setSearchText] = useState('');
  const zones =
    searchText.trim() === ''
      ? [{ name: deviceZone, description: 'Where you are now' }]
      : searchZones(searchText);
  return (
    <Sheet
      title="Time zone"
      onDismiss={onDismiss}
      footer={
        <SearchBar autoFocus label="Search city or country" value={searchText} onChangeText={setSearchText} />
      }
    >
      {zones.map(({ name, description }) => (
        <ListRow
          key={name}
          title={formatZoneName(name)}
          subtitle={description}
          onPress={() => onSelect(name)}
        />
      ))}
      {zones.length === 0 && <ListRow tone="mutedText" title="No match. Try the country or a larger city." />}
    </Sheet>
  );
}
