import { Text } from '@/components/Text';

/** The longest text that fits the side panel at display size. */
const MAX_DISPLAY_LENGTH = '£99,999.99'.length;

export function LeadAmount({ amount }: { amount: string }) {
  return <Text variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{amount}</Text>;
}
