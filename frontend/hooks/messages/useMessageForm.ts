import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { type Form, useForm } from '@/hooks/useForm';
import { enqueueMessage } from '@/services/offline/messageQueue';
import { requestSync } from '@/services/offline/syncScheduler';
import { getMessageAddress, type Parties } from '@/utils/domain/messages';
import { messageBodySchema, object } from '@/utils/domain/validation';

export interface MessageForm extends Form<{ body: string }> {
  /** Adds text after what is already typed. */
  appendText: (text: string) => void;
}

export function useMessageForm(
  parties: Parties,
  conversationId: string | null,
  onQueued: () => void,
): MessageForm {
  const form: Form<{ body: string }> = useForm({
    initialValues: { body: '' },
    validationSchema: object({ body: messageBodySchema }),
    async onSubmit({ body }) {
      const address = getMessageAddress(parties);
      await enqueueMessage({ address, conversationId, body: body.trim() });
      form.resetValues({ body: '' });
      onQueued();
      void requestSync();
    },
  });
  const typedText = form.values.body.trim();
  useDiscardConfirmation(typedText !== '');

  return {
    ...form,
    appendText: (text) => form.setValues({ body: typedText ? `${typedText}\n${text}` : text }),
  };
}
