import { hash } from 'node:crypto';

/** What the database keeps in place of a token, an address or a question. */
export const digest = (text) => hash('sha256', text, 'hex');
