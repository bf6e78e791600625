export const offerErrorMessages = {
  offer_not_in_region: "This offer isn't available in your region.",
  offer_not_started: "This offer hasn't started yet.",
  offer_expired: 'This offer has expired.',
};
