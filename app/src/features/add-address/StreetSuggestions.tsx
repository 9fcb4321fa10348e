import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { AddressQuery } from '@waste/core/api/lookup';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { suggestStreets } from '@/api/lookup';
import { queries } from '@/api/queries';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';

const SHOWN = 5;
const TYPING_PAUSE_MS = 250;
const FEWEST_LETTERS = 3;

interface Props {
  query: AddressQuery;
  onPick: (street: string) => void;
}

/** Only a help: if it fails, the search itself will say why. */
export function StreetSuggestions({
  query: { postcode, place, street: typing = '' },
  onPick,
}: Props): ReactNode {
  const [street] = useDebounce(typing, TYPING_PAUSE_MS);
  const { data = [] } = useQuery(
    {
      queryKey: ['streets', postcode, place, street],
      queryFn: () => suggestStreets({ postcode, place, street }),
      enabled: street.length >= FEWEST_LETTERS,
      placeholderData: keepPreviousData,
    },
    queries,
  );
  if (typing.length < FEWEST_LETTERS || data.length === 0 || data.includes(typing)) return null;
  return (
    <Group>
      {data.slice(0, SHOWN).map((name) => (
        <Row key={name} icon={MapPin} title={name} trailing={null} onPress={() => onPick(name)} />
      ))}
    </Group>
  );
}
