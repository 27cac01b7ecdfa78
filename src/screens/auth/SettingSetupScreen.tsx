import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Illustration';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Row } from '@/components/layout/Stack';
import { ratesSchema, settingDetailsSchema } from '@/domain/setting/settingSchemas';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { RateFields, SettingDetailFields } from '@/screens/settings/SettingFields';
import { createSetting } from '@/services/api/authApi';
import { colors } from '@/styles/tokens';
import { AccountExitButtons } from './AccountExitButtons';
import { BrandPanel } from './BrandPanel';
import { SubmitButton } from './SubmitButton';
import { useSessionAction } from './useSessionAction';

const setupSchema = settingDetailsSchema.extend(ratesSchema.shape);

const DEFAULT_VALUES = {
  name: '',
  ownerName: '',
  regNumber: '',
  nation: 'england',
  capacity: '6',
  defaultRatePence: '',
  lateFeePence: '0.00',
  paymentTermsDays: '7',
} as const;

export function SettingSetupScreen() {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  // One id for every attempt, so that a retry after a lost reply creates no second setting.
  const [settingId] = useState(useAdapters().createId);
  const save = useSessionAction(createSetting);
  const form = useForm({ resolver: zodResolver(setupSchema), defaultValues: DEFAULT_VALUES });
  const submit = form.handleSubmit((values) => save.run({ ...values, id: settingId }));

  const header = (
    <ScreenHeader
      title="Set up your setting"
      subtitle="You can change any of this later."
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      leading={hasTwoPanes ? undefined : <Logo width={48} />}
    />
  );

  return (
    <FormProvider {...form}>
      <View style={styles.screen}>
        {hasTwoPanes && <BrandPanel />}
        <Screen
          variant="form"
          header={header}
          footer={<SubmitButton label="Save and start" action={save} onPress={submit} />}
        >
          <Card variant="form" title="About your setting">
            <SettingDetailFields />
          </Card>
          <Card variant="form" title="What you charge">
            <RateFields />
          </Card>
          <Row justify="center" isWrapping>
            <Button
              label="I have an invitation code"
              variant="text"
              onPress={() => navigation.navigate('InvitationCode')}
            />
            <AccountExitButtons />
          </Row>
        </Screen>
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1, flexDirection: 'row' },
});
