import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function TermDatesNotice({ message }: { message: string }) {
  const navigation = useAppNavigation();
  return (
    <Notice
      variant="warning"
      message={message}
      action={
        <Button label="Add term dates" variant="surface" onPress={() => navigation.navigate('SettingCalendar')} />
      }
    />
  );
}
