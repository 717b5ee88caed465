export const SHARE_FORMATS = ['text', 'card', 'image'] as const;
export const SHARE_SCOPES = ['full', 'since', 'score'] as const;
export const CHANNELS = ['x', 'whatsapp'] as const;

export type ShareFormat = (typeof SHARE_FORMATS)[number];
export type ShareScope = (typeof SHARE_SCOPES)[number];
export type Channel = (typeof CHANNELS)[number];

export interface ShareChoice {
  format: ShareFormat;
  scope: ShareScope;
  channel: Channel;
}

export const FIRST_CHOICE: ShareChoice = { format: 'text', scope: 'since', channel: 'x' };
