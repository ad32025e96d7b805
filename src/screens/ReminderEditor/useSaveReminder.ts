import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_OFFSETS } from '../../constants/reminders';
import { findResidencyOffer, type ResidencyOffer } from '../../domain/familyDocuments';
import { getDefaultTitle } from '../../domain/reminderText';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useStores } from '../../hooks/useStores';
import type { ReminderDraft } from '../../stores/remindersStore';
import type { SaveOutcome } from '../../stores/storeDependencies';
import { toReminderDraft, type ReminderFormValues } from './reminderFormSchema';

interface ReminderSaving {
  saveValues(values: ReminderFormValues): Promise<void>;
  /** Set between saving an Emirates ID and the user's answer. */
  residencyOffer: ResidencyOffer | null;
  acceptResidencyOffer(offer: ResidencyOffer): Promise<void>;
  declineResidencyOffer(): void;
}

/** Stores the reminder, asks for permission, offers a residency reminder, then calls `onFinished`. */
export function useSaveReminder(
  storedId: string | undefined,
  onFinished: () => void,
): ReminderSaving {
  const { t } = useTranslation();
  const { services, reminders, notifications } = useStores();
  const { showSuccess, showWriteError } = useFeedback();
  const openPaywall = useOpenPaywall();
  // With fixed ids a repeated save replaces the record instead of adding another.
  const [reminderId] = useState(() => storedId ?? services.device.createId());
  const [residencyId] = useState(() => services.device.createId());
  const [residencyOffer, setResidencyOffer] = useState<ResidencyOffer | null>(null);
  const isSavingRef = useRef(false);

  async function storeDraft(draft: ReminderDraft, retry: () => void): Promise<SaveOutcome> {
    const outcome = await reminders.getState().saveReminder(draft);
    if (outcome === 'limitReached') openPaywall('reminders', retry);
    else if (outcome !== 'saved') showWriteError(outcome);
    return outcome;
  }

  async function saveValues(values: ReminderFormValues): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const draft = toReminderDraft(reminderId, values, t);
    if ((await storeDraft(draft, () => saveValues(values))) === 'saved') {
      // The editor stays open under the prompt, so the list shows no banner before the answer.
      await notifications.getState().requestPermission();
      const offer = findResidencyOffer(draft, reminders.getState().reminders);
      if (offer) setResidencyOffer(offer);
      else confirmAndFinish();
    }
    isSavingRef.current = false;
  }

  async function acceptResidencyOffer(offer: ResidencyOffer): Promise<void> {
    const { person, dueDate, outdatedReminder } = offer;
    const draft: ReminderDraft = {
      id: residencyId,
      type: 'residency',
      title: getDefaultTitle('residency', t),
      ...(person !== undefined && { person }),
      dayOfMonth: null,
      offsets: [...DEFAULT_OFFSETS.residency],
      ...outdatedReminder,
      dueDate,
    };
    const outcome = await storeDraft(draft, () => acceptResidencyOffer(offer));
    // After a failed write the offer stays, so that it can be accepted again.
    if (outcome === 'writeFailed') return;
    // Over the Paywall, a confirmation would suggest that the residency reminder was saved.
    if (outcome === 'saved') confirmAndFinish();
    else finishSaving();
  }

  function confirmAndFinish(): void {
    showSuccess(t('reminders.editor.saved'));
    finishSaving();
  }

  function finishSaving(): void {
    setResidencyOffer(null);
    onFinished();
  }

  return {
    saveValues,
    residencyOffer,
    acceptResidencyOffer,
    declineResidencyOffer: confirmAndFinish,
  };
}
