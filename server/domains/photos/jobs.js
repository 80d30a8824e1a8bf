import { deleteExpiredPhotos } from './storage.js';

export const jobs = [deleteExpiredPhotos];
