import { FORMATTERS, type Formatters } from "./formatters";
import { useLanguage } from "./useLanguage";

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
