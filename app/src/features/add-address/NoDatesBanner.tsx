import type { LookupResult } from '@waste/core/api/lookup';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useT } from '@/store/language';
import { Banner } from '@/ui/Banner';

export type NoDates = Extract<LookupResult, { status: 'not-found' | 'unsupported' | 'unavailable' }>;

/** Three different causes, three different messages. */
export function NoDatesBanner({ result }: { result: NoDates }): ReactNode {
  const t = useT();
  if (result.status === 'not-found') {
    return (
      <Banner tone="danger" title={t(`lookup.notFound.${result.field}`)} text={t('lookup.notFoundText')} />
    );
  }
  const { status, authority } = result;
  const actions = authority?.link
    ? [
        {
          label: t('lookup.openAuthority', { name: authority.name }),
          onPress: () => Linking.openURL(authority.link),
        },
      ]
    : [];
  return (
    <Banner
      tone={status === 'unavailable' ? 'warning' : 'accent'}
      title={t(`lookup.${status}`)}
      text={t(`lookup.${status}Text`)}
      actions={actions}
    />
  );
}
