import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { usePane } from '@/components/layout/SplitView';
import { Notice } from '@/components/Notice';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/styles/tokens';
import type { CardPaymentState } from './useCardPayment';

interface CardPaymentNoticeProps {
  state: CardPaymentState;
  hasBalance: boolean;
  /** Why the payment page could not be opened. */
  errorMessage: string | undefined;
}

function getNoticeProps({
  state,
  hasBalance,
  errorMessage,
}: CardPaymentNoticeProps): ComponentProps<typeof Notice> | null {
  if (state === 'paid') {
    return {
      variant: 'info',
      icon: 'checkmark-circle',
      title: 'Payment received',
      message: 'Thank you! Your receipt is below.',
    };
  }
  if (!hasBalance) {
    return null;
  }
  if (state === 'checking') {
    return {
      variant: 'info',
      icon: 'hourglass',
      title: 'Checking payment…',
      message: 'Please don’t pay again just yet.',
    };
  }
  if (state === 'notCompleted' || errorMessage !== undefined) {
    return { variant: 'error', title: 'Payment not completed', message: errorMessage ?? 'You can try again.' };
  }
  return null;
}

/** Belongs in the screen's header, so that it is visible however far the invoice was scrolled. */
export function CardPaymentNotice(props: CardPaymentNoticeProps) {
  const { gutter } = usePane();
  const { isPhone } = useLayout();
  const noticeProps = getNoticeProps(props);
  return (
    noticeProps && (
      <View
        style={[{ paddingHorizontal: gutter }, isPhone ? { paddingTop: spacing.lg } : { paddingBottom: spacing.md }]}
      >
        <Notice {...noticeProps} />
      </View>
    )
  );
}
