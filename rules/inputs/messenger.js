import { z } from 'zod';
import { defineInteger, defineParsedField, defineText, idField, makeOptional } from './fields.js';

export const MAX_MESSAGE_LENGTH = 2000;

function parseMessageCursor(text) {
  const match = /^(before|after)_(\d{1,15})$/.exec(text);
  return match && { direction: match[1], sequence: Number(match[2]) };
}

function parseActivityCursor(text) {
  const match = /^(\d{1,15})_([\w-]{1,64})$/.exec(text);
  return match && { sortKey: Number(match[1]), id: match[2] };
}

function defineCursor(parse) {
  return makeOptional(defineParsedField(parse, 'common.validation.invalid'));
}

export const channelListQuery = z.object({ cursor: defineCursor(parseActivityCursor) });

export const directChannelInput = z.object({ userId: idField });

export const messageListQuery = z.object({
  after: makeOptional(idField),
  cursor: defineCursor(parseMessageCursor),
});

export const textMessageInput = z.object({
  id: idField,
  text: defineText({ maxLength: MAX_MESSAGE_LENGTH }),
});

export const photoMessageInput = textMessageInput.extend({
  text: defineText({ maxLength: MAX_MESSAGE_LENGTH, allowEmpty: true }).default(''),
});

export const readMarkInput = z.object({
  sequence: makeOptional(defineInteger({ min: 0, max: Number.MAX_SAFE_INTEGER })),
});

export const inquiryListQuery = channelListQuery.extend({
  status: z.enum(['open', 'closed']).default('open'),
});
