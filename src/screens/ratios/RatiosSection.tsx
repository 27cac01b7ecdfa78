import { useFormContext } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { StepperField } from '@/components/form/StepperField';
import { Notice } from '@/components/Notice';
import { AGE_GROUP_LABELS } from '@/domain/ratio/ageGroups';
import { listAgeLimits, RATIO_GUIDANCE, RATIO_GUIDANCE_DATE } from '@/domain/ratio/ratioLimits';
import {
  buildRatioLimitsValues,
  createRatioLimitsSchema,
  type RatioLimitsValues,
} from '@/domain/ratio/ratioLimitsForm';
import { NATION_NAMES, REGULATOR_NAMES } from '@/domain/setting/nations';
import { formatDate } from '@/domain/time/formatDate';
import { SettingCard } from '@/screens/settings/SettingCard';
import { SettingLoader } from '@/screens/settings/SettingLoader';
import type { Nation, Setting } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

import { OwnChildrenCard } from './OwnChildrenCard';

const NATION_NOTES: Partial<Record<Nation, string>> = {
  england:
    'A child is “young” until the 1 September after their fifth birthday, or until they start full days at school.',
  scotland: 'A child with no “Started school” date counts as not yet at school until they turn six.',
  wales: 'The standards in Wales were revised in 2026, so your under-five limit may differ.',
};

function RatioLimitFields({ nation }: { nation: Nation }) {
  const { control } = useFormContext<RatioLimitsValues>();
  return (
    <FieldRow>
      {RATIO_GUIDANCE[nation].map(({ ageGroup, maximum }) => (
        <StepperField
          key={ageGroup}
          control={control}
          name={`maximums.${ageGroup}`}
          label={AGE_GROUP_LABELS[ageGroup]}
          hint={`Guidance for one adult: ${maximum}`}
          limits={SCHEMA_LIMITS.RatioMaximum}
        />
      ))}
    </FieldRow>
  );
}

function RatioLimitsCard({ setting }: { setting: Setting }) {
  const { nation } = setting;
  const limits = listAgeLimits(setting);
  const guidanceText = `These start from the limits for one adult in ${NATION_NAMES[nation]}, as of ${formatDate(RATIO_GUIDANCE_DATE, 'monthYear')}. Check yours with ${REGULATOR_NAMES[nation]}.`;
  return (
    <>
      <SettingCard
        title="Ratio limits"
        description="The most children at one time. Each group includes the ones below it."
        rows={Object.fromEntries(limits.map(({ ageGroup, maximum }) => [AGE_GROUP_LABELS[ageGroup], String(maximum)]))}
        schema={createRatioLimitsSchema(nation)}
        defaultValues={buildRatioLimitsValues(limits)}
        fields={<RatioLimitFields nation={nation} />}
      />
      <Notice
        variant="info"
        title="This is guidance"
        message={`${guidanceText} ${NATION_NOTES[nation] ?? ''}`.trim()}
      />
    </>
  );
}

export function RatiosSection() {
  return (
    <>
      <SettingLoader>{(setting) => <RatioLimitsCard setting={setting} />}</SettingLoader>
      <OwnChildrenCard />
    </>
  );
}
