import { Router } from 'express';

export const router = Router();

/** Mounted under `/auth`, before authentication. */
export const signInRouter = Router();
