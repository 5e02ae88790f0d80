// The whole project imports "zod/v3". Metro does not shake trees, and the version 4 entry point
// costs five times the bytecode and load time, most of it for locales that the app never uses.
import type { z } from 'zod/v3';

/** A schema that accepts any input and yields `Output`. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;
