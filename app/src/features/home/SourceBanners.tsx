// What the resident should know about where their dates come from.
import { setProfile } from '@waste/core/address/address-changes';
import type { Address } from '@waste/core/address/records';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { findPlaces } from '@/api/lookup';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { Banner } from '@/ui/Banner';
import { importAction } from './ScheduleBanners';

interface Props {
  address: Address;
}

export function MissingBinsBanner({ address }: Props): ReactNode {
  const t = useT();
  const { bins } = scheduleOf(address);
  const missing = (address.sources.provider?.missing ?? []).filter(
    (category) => !bins.some((bin) => bin.category === category),
  );
  if (missing.length === 0 || address.profile.missingBinsSeen) return null;
  const seen = {
    label: t('home.understood'),
    onPress: () => edit([setProfile(address.id, 'missingBinsSeen', true)]),
  };
  const names = missing.map((category) => t(`categories.${category}`)).join(', ');
  return (
    <Banner
      title={t('home.missingBins', { bins: names })}
      text={t('home.missingBinsText')}
      actions={[importAction(address, t), seen]}
    />
  );
}

/** Tells an imported address when its town has gained a connector. Only the postcode is sent. */
export function NowSupportedBanner({ address: { id, profile } }: Props): ReactNode {
  const t = useT();
  const [city, setCity] = useState<string>();
  const { awaitsProvider, location } = profile;

  useEffect(() => {
    if (!awaitsProvider || !location) return;
    findPlaces(location.postcode).then(
      (places) =>
        setCity(
          places.find(
            ({ supported, municipalityId }) =>
              supported && municipalityId === (location.municipalityId ?? municipalityId),
          )?.name,
        ),
      // Without an answer there is nothing to announce.
      () => undefined,
    );
  }, [awaitsProvider, location]);

  if (!awaitsProvider || !city) return null;
  const actions = [
    {
      label: t('home.connect'),
      onPress: () => router.push({ pathname: '/add-address', params: { address: id } }),
    },
    { label: t('home.noThanks'), onPress: () => edit([setProfile(id, 'awaitsProvider', false)]) },
  ];
  return <Banner tone="success" title={t('home.nowSupported', { city })} actions={actions} />;
}
