import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { type Form, useForm } from '@/hooks/useForm';
import { enqueueMessage } from '@/services/offline/messageQueue';
import { requestSync } from '@/services/offline/syncScheduler';
import { startTapGuard } from '@/stores/tapGuardStore';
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
      // A supervisor can be assigned while the message is queued.
      const isConfidential = parties.staff_reader_names?.length === 0;
      await enqueueMessage({ address, conversationId, body: body.trim(), isConfidential });
      form.resetValues({ body: '' });
      // The second tap of a double tap would submit the emptied form.
      startTapGuard();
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
