import { plural } from '@/i18n/plural';

export const queue = {
  states: { queued: 'Queued', sending: 'Sending', editing: 'Editing', needs_attention: 'Needs attention' },
  claim: 'New claim',
  message: 'Your message',
  draft: {
    chip: 'Draft',
    unfinished: (contract?: string) => `${contract ? `${contract}\n` : ''}Not finished`,
    resume: 'Continue',
  },
  forClaim: (claimNumber: string) => `For ${claimNumber}`,
  whenOnline: 'Sends when you’re back online',
  heldForEdit: 'Not sent until you finish your changes',
  willRetry: 'Trying again shortly',
  progress: (what: string) => `Sending ${what}`,
  additions: (photos: number, documents: number) =>
    [photos > 0 && plural(photos, 'photo'), documents > 0 && plural(documents, 'document')]
      .filter(Boolean)
      .join(' and '),
  odometer: (distance: string) => `Odometer: ${distance}`,
  diskFull: 'This couldn’t be saved on your phone, which may be full. Free up some space and try again.',
  reasons: {
    file_lost: 'The file is no longer on this phone. Choose it again.',
    photos_missing: 'The photos don’t match the asset that this contract is on now.',
    idempotency_key_reused: 'An earlier version of this has already arrived. Check your list, then discard this one.',
  } as Partial<Record<string, string>>,
  parentGone: {
    claim: 'Its contract is no longer in your garage. Link it again, or call the administrator.',
    claim_photos: 'Its claim is no longer in your garage.',
    claim_message: 'Its claim is no longer in your garage.',
  } as Partial<Record<string, string>>,
  assetGone: 'Its asset is no longer in your garage.',
  claimAlreadyReceived: 'This claim arrived before you changed it. Send any changes as a message, or discard them.',
  sendChanges: 'Send as a message',
  changesQueued: (claimNumber: string) => `Your changes will go as a message on ${claimNumber}.`,
  linkContract: 'Link contract',
  aboutPhoto: (number: number, reason: string) => `Photo ${number}: ${reason}`,
  sendOthers: 'Send the rest',
  tryAgain: 'Try again',
  discard: 'Discard',
  confirmDiscard: {
    title: 'Discard this?',
    refused: 'It wasn’t accepted, and will be removed from this phone.',
    editing: 'The whole claim will be removed from this phone, not just your changes.',
    waiting: 'It will be removed from this phone. If it has already got through, it will still show in your list.',
    keep: 'Keep it',
  },
};
