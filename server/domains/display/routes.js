import { Router } from 'express';

/** The only routes that a display token reaches. */
export const displayRouter = Router();

export const router = Router();
