export const offerErrorMessages = {
  offer_not_in_region: "This offer isn't available in your region.",
  offer_not_started: "This offer hasn't started yet.",
  offer_expired: 'This offer has expired.',
  offer_full: 'This offer was limited, and other shoppers took the last ones.',
  unknown_postal_code:
    "We couldn't find that code. Check it, or try one nearby.",
  location_denied:
    'Location is off for Cartpenny. You can still search by ZIP or postal code.',
  location_unavailable:
    "Couldn't find your location. Search by ZIP or postal code, or try again.",
};
