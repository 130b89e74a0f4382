import { z } from 'zod';

export const MAX_ROUTE_NAME_LENGTH = 100;

export const routeNameSchema = z.string().trim().min(1).max(MAX_ROUTE_NAME_LENGTH);
