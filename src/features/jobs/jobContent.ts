import { replaceEqualDeep } from "@tanstack/react-query";
import { z } from "zod";

export const jobContentSchema = z.object({
  title: z.string(),
  description: z.string(),
  priority: z.enum(["normal", "high"]),
  plannedDate: z.string().nullable(),
  amount: z.string().nullable(),
  priceItems: z.array(
    z.object({ description: z.string(), quantity: z.string(), unitPrice: z.string() }),
  ),
  isBillable: z.boolean(),
});

/** The editable fields of a job, in the API's format. */
export type JobContent = z.infer<typeof jobContentSchema>;

/** Compares JSON values. `replaceEqualDeep` returns its first argument when both are equal. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}

/** Either argument may be a whole job, since parsing strips the other fields. */
export function isSameContent(first: JobContent, second: JobContent): boolean {
  return isDeepEqual(jobContentSchema.parse(first), jobContentSchema.parse(second));
}
