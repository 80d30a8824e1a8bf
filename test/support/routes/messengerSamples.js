import { randomUUID } from 'node:crypto';
import { createImage, postText } from '../messenger.js';
import { ANY_USER, COLLEAGUE, PRIVATE_TEXT } from './fixture.js';

export const messengerSamples = {
  'GET /channels': { admits: ANY_USER },
  'POST /channels': {
    admits: COLLEAGUE,
    prepare: ({ worker }) => ({ body: { userId: worker.id } }),
  },
  'GET /channels/unread': { admits: ANY_USER },
  'GET /channels/:channelId': {},
  'GET /channels/:channelId/members': {},
  'GET /channels/:channelId/messages': {},
  'POST /channels/:channelId/messages': {
    prepare: () => ({ body: { id: randomUUID(), text: PRIVATE_TEXT } }),
  },
  'POST /channels/:channelId/read': { body: { sequence: 1 } },
  'GET /channels/:channelId/photos/:photoId': {
    prepare: ({ ids }) => ({ params: { photoId: ids.messagePhotoId } }),
  },

  'GET /photos/:photoId': { admits: COLLEAGUE },
  'PUT /me/photo': {
    admits: ANY_USER,
    prepare: async () => ({ photo: await createImage().jpeg().toBuffer() }),
  },
  'DELETE /me/photo': { admits: ANY_USER },

  'GET /notifications': { admits: ANY_USER },
  'GET /notifications/unread': { admits: ANY_USER },
  'GET /notifications/pushes': { admits: ANY_USER, query: { after: 0 } },
  'POST /notifications/read': {
    admits: ANY_USER,
    prepare: ({ ids }) => ({ body: { throughId: ids.notificationId } }),
  },
  'POST /notifications/:notificationId/read': { caller: 'worker' },
  'GET /notifications/settings': { admits: ANY_USER },
  'PATCH /notifications/settings': { admits: ANY_USER, body: { schedule: true } },

  'POST /inquiries': { caller: 'worker', admits: ANY_USER },
  'GET /inquiries': { caller: 'support', query: { status: 'open' } },
  'POST /inquiries/:inquiryId/close': {
    caller: 'support',
    async prepare({ worker }) {
      const inquiry = await worker.post('/inquiries');
      await postText(worker, inquiry.channelId, PRIVATE_TEXT);
    },
  },
};
