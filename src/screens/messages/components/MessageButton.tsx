import type { ReactElement } from 'react';
import { useOpenConversation } from '../../../api/messages';
import type { RequestBody } from '../../../api/httpClient';
import { Button, type ButtonProps } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';

interface MessageButtonProps extends Pick<
  ButtonProps,
  'label' | 'variant' | 'isCompact' | 'style'
> {
  recipient: RequestBody<'openConversation'>;
}

export function MessageButton({
  recipient,
  ...buttonProps
}: MessageButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const { mutate: openConversation, isPending } = useOpenConversation();
  return (
    <Button
      icon="chatbubble-outline"
      isPending={isPending}
      onPress={() =>
        openConversation(recipient, {
          onSuccess: ({ id }) =>
            navigation.navigate('Thread', { conversationId: id }),
        })
      }
      {...buttonProps}
    />
  );
}
