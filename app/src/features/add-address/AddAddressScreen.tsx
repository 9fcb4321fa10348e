import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import type { AddressQuery, LookupResult } from '@waste/core/api/lookup';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { failureText } from '@/api/client';
import { resolveAddress } from '@/api/lookup';
import { queries } from '@/api/queries';
import { useAddress } from '@/store/addresses';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { Banner, OfflineBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { FormText } from '@/ui/FormText';
import { Group } from '@/ui/Group';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { addressFormSchema, formOf, queryOf } from './address-form';
import { ChoiceStep } from './ChoiceStep';
import { NoDatesBanner } from './NoDatesBanner';
import { saveForImport, saveFound } from './save-address';
import { StreetSuggestions } from './StreetSuggestions';
import { usePlaces } from './usePlaces';

/** With `?address=ID` it looks an existing address up again. `?file=` is passed on to the import. */
export function AddAddressScreen(): ReactNode {
  const t = useT();
  const online = useOnline();
  const params = useLocalSearchParams<{ address?: string; file?: string }>();
  const existing = useAddress(params.address);
  const [hasSearched, setSearched] = useState(false);
  const form = useForm({
    mode: 'onChange',
    delayError: 700,
    resolver: yupResolver(addressFormSchema),
    defaultValues: formOf(existing?.profile.location),
  });
  const { control, setValue, setError, setFocus } = form;
  const query = queryOf({ postcode: '', ...useWatch({ control }) });
  const { places, place, noDates: knownBeforehand } = usePlaces(query);

  async function search(asked: AddressQuery): Promise<LookupResult> {
    const result = await resolveAddress(asked);
    if (result.status === 'found') await saveFound(existing, asked, result);
    if (result.status === 'incomplete')
      setError(result.needs, { message: `lookup.needs.${result.needs}` }, { shouldFocus: true });
    return result;
  }
  const {
    mutate,
    reset,
    data: result,
    error,
    isPending,
  } = useMutation(
    {
      mutationFn: search,
      onSettled: (answer) => setSearched(answer?.status !== 'found' && answer?.status !== 'incomplete'),
    },
    queries,
  );

  if (result?.status === 'choose') {
    return <ChoiceStep result={result} onChoose={(choice) => mutate({ ...query, choice })} onNone={reset} />;
  }

  const isComplete = addressFormSchema.isValidSync(query) && (places.length < 2 || Boolean(place));
  const noDates =
    knownBeforehand ?? (result?.status === 'found' || result?.status === 'incomplete' ? undefined : result);
  const canSearch = online && isComplete && !knownBeforehand;
  const submit = (): unknown => canSearch && mutate(query);
  const pick = (field: 'place' | 'street', value: string): void => {
    setValue(field, value, { shouldValidate: true });
    reset();
    setFocus(field === 'place' ? 'street' : 'number');
  };

  const footer = (
    <>
      {knownBeforehand?.status !== 'unsupported' && (
        <Button label={t('lookup.search')} disabled={!canSearch} busy={isPending} onPress={submit} />
      )}
      {(!online || noDates || hasSearched || params.file) && (
        <Button
          kind={knownBeforehand?.status === 'unsupported' ? 'filled' : 'plain'}
          label={t('lookup.import')}
          disabled={!isComplete}
          onPress={() => saveForImport(existing, query, place, params.file)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('lookup.title')} footer={footer}>
      {!online && <OfflineBanner text={t('lookup.offlineText')} />}
      <FormText
        control={control}
        name="postcode"
        label={t('lookup.postcode')}
        inputMode="numeric"
        autoComplete="postal-code"
        autoFocus={!existing}
        clean={(text) => text.replace(/\s/g, '')}
        onChangeText={() => {
          setValue('place', '');
          reset();
        }}
        onSubmitEditing={() => setFocus('street')}
        hint={places.length === 1 ? place?.name : undefined}
      />
      {places.length > 1 && (
        <Group title={t('lookup.choose.place')}>
          {places
            .filter((other) => !place || other === place)
            .map(({ municipalityId, name }) => (
              <ChoiceRow
                key={municipalityId}
                kind="checkbox"
                title={name}
                checked={Boolean(place)}
                onChange={(chosen) => pick('place', chosen ? name : '')}
              />
            ))}
        </Group>
      )}
      {knownBeforehand && <NoDatesBanner result={knownBeforehand} />}
      <FormText
        control={control}
        name="street"
        label={t('lookup.street')}
        autoComplete="address-line1"
        autoCapitalize="words"
        returnKeyType="next"
        onChangeText={reset}
        onSubmitEditing={() => setFocus('number')}
      />
      {online && place?.supported && (
        <StreetSuggestions query={query} onPick={(street) => pick('street', street)} />
      )}
      <FormText
        control={control}
        name="number"
        label={t('lookup.number')}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={reset}
        onSubmitEditing={submit}
      />
      {noDates && !knownBeforehand && <NoDatesBanner result={noDates} />}
      {error && <Banner tone="danger" title={t(failureText(error))} />}
      <Text variant="caption" colour="muted">
        {t('lookup.privacy')}
      </Text>
    </Screen>
  );
}
