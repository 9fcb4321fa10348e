import { yupResolver } from '@hookform/resolvers/yup';
import { binNameSchema } from '@waste/core/address/forms';
import type { Address } from '@waste/core/address/records';
import { CATEGORIES, CATEGORY_COLOURS } from '@waste/core/bins/category';
import { scheduleOf, type ScheduleBin } from '@waste/core/schedule/schedule';
import { setBinLook } from '@waste/core/schedule/schedule-changes';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { edit } from '@/store/edit';
import { useT } from '@/store/language';
import { BinBadge, BinPicture } from '@/ui/BinBadge';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { FormText } from '@/ui/FormText';
import { spaceKey } from '@/ui/keys';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { useTheme } from '@/ui/theme';
import { NotFound } from '@/ui/WithAddress';

const COLOURS = { ...CATEGORY_COLOURS, black: '#16181a', orange: '#ee7d11' };
const COLOUR_NAMES = Object.keys(COLOURS) as (keyof typeof COLOURS)[];

function BinForm({ addressId, bin }: { addressId: string; bin: ScheduleBin }): ReactNode {
  const t = useT();
  const theme = useTheme();
  const [colour, setColour] = useState(bin.colour);
  const [category, setCategory] = useState(bin.category);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ name: binNameSchema })),
    defaultValues: { name: bin.name },
  });
  const save = handleSubmit(
    async ({ name }) =>
      (await edit(setBinLook(addressId, bin.key, { name, colour, category }))) && router.back(),
  );

  return (
    <Screen title={t('bins.bin')} footer={<Button label={t('common.save')} onPress={save} />}>
      <BinPicture bin={{ colour, category }} />
      <FormText control={control} name="name" label={t('bins.name')} />
      <Field label={t('bins.colour')}>
        <View role="radiogroup" aria-label={t('bins.colour')} style={styles.colours}>
          {COLOUR_NAMES.map((name) => (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`bins.colours.${name}`)}
              aria-checked={COLOURS[name] === colour}
              onPress={() => setColour(COLOURS[name])}
              {...spaceKey(() => setColour(COLOURS[name]))}
              style={[styles.swatch, COLOURS[name] === colour && { borderColor: theme.accent }]}
            >
              <BinBadge bin={{ colour: COLOURS[name], category }} size={42} />
            </Pressable>
          ))}
        </View>
      </Field>
      <Field label={t('bins.category')}>
        <Segmented
          label={t('bins.category')}
          value={category}
          onChange={setCategory}
          options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        />
      </Field>
    </Screen>
  );
}

export function BinScreen({ address }: { address: Address }): ReactNode {
  const params = useLocalSearchParams<{ bin: string }>();
  const bin = scheduleOf(address).bins.find(({ key }) => key === params.bin);
  return bin ? <BinForm addressId={address.id} bin={bin} /> : <NotFound />;
}

const styles = StyleSheet.create({
  colours: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  swatch: { padding: 2, borderRadius: 26, borderWidth: 3, borderColor: 'transparent' },
});
