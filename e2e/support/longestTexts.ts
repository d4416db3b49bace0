export const LONGEST_DISPLAY_NAME = "Massimiliano-Alessandro Della Rovere Castiglioni Montefeltro";
export const LONGEST_PROJECT_NAME =
  "Ristrutturazione completa dell’impianto elettrico del condominio di via Leopardi";
