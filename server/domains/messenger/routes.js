import {
  channelListQuery,
  directChannelInput,
  messageListQuery,
  photoMessageInput,
  readMarkInput,
  textMessageInput,
} from '@dangbeon/rules/inputs/messenger.js';
import { Router } from 'express';
import { parsePhotoUpload, sendPhotoFile } from '../photos/transfer.js';
import { requireChannelReader } from './access.js';
import { listChannelMembers } from './channelQueries.js';
import { getChannelPage, openDirectChannel } from './channels.js';
import { assertMessagePhotoVisible, getMessagePage } from './history.js';
import { countUnreadMessages, markChannelRead } from './readMarks.js';
import { postMessage } from './sending.js';
import { toChannelDetailView, toMessageView, toPersonView } from './views.js';

export const router = Router();

router.get('/channels', (req, res) => {
  res.json(getChannelPage(req.context, req.user, channelListQuery.parse(req.query)));
});

router.post('/channels', async (req, res) => {
  const { userId } = directChannelInput.parse(req.body);
  const channel = await openDirectChannel(req.context, req.user, userId);
  res.json(toChannelDetailView(req.context.db, channel, req.user.id));
});

router.get('/channels/unread', (req, res) => {
  res.json({ count: countUnreadMessages(req.context, req.user) });
});

router.get('/channels/:channelId', requireChannelReader, (req, res) => {
  res.json(toChannelDetailView(req.context.db, req.channel, req.user.id));
});

router.get('/channels/:channelId/members', requireChannelReader, (req, res) => {
  const members = listChannelMembers(req.context.db, req.channel.id);
  res.json({ items: members.map((member) => toPersonView(req.channel, member)) });
});

router.get('/channels/:channelId/messages', requireChannelReader, (req, res) => {
  const { channel } = req;
  const page = getMessagePage(req.context.db, channel, messageListQuery.parse(req.query));
  const items = page.items.map((message) => toMessageView(channel, message));
  res.json({ ...page, items, lastSequence: channel.lastSequence });
});

router.post(
  '/channels/:channelId/messages',
  requireChannelReader,
  parsePhotoUpload,
  async (req, res) => {
    const schema = req.file ? photoMessageInput : textMessageInput;
    const input = { ...schema.parse(req.body), upload: req.file?.buffer };
    const message = await postMessage(req.context, req.channel.id, req.user, input);
    res.status(201).json(toMessageView(req.channel, message));
  },
);

router.post('/channels/:channelId/read', async (req, res) => {
  await markChannelRead(req.context, req.params.channelId, req.user, readMarkInput.parse(req.body));
  res.status(204).end();
});

router.get('/channels/:channelId/photos/:photoId', requireChannelReader, (req, res) => {
  assertMessagePhotoVisible(req.context.db, req.channel, req.params.photoId);
  sendPhotoFile(res, req.context.settings, req.params.photoId);
});
