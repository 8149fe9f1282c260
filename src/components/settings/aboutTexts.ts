export const UNOFFICIAL_NOTICE =
  'Terraquill is an unofficial, fan-made app. It is not affiliated with or approved by the makers of WorldBox.';

export const PRIVACY_PARAGRAPHS: readonly string[] = [
  'Your worlds, photos and mods stay on this phone until you publish, share or submit a world.',
  'Your first online action, such as a like, makes an account from a random device ID. It needs no email, phone number or password.',
  'The server keeps your display name, uploaded worlds, likes, blocks, reports and challenge scores. Its request logs include your IP address.',
  'There are no analytics, trackers or ad networks. Ads are off until you allow them, and come from our own server.',
  '“Delete my account data” in Settings removes your account and everything that it holds.',
];

export const LICENCE_PARAGRAPHS: readonly string[] = [
  'Exo 2: © 2013 The Exo 2 Project Authors. Orbitron: © 2018 The Orbitron Project Authors. Space Mono: © 2016 The Space Mono Project Authors. All three fonts are under the SIL Open Font License 1.1 (openfontlicense.org).',
  'Icons: Material Design Icons by Pictogrammers, under the Apache License 2.0 (apache.org/licenses/LICENSE-2.0).',
];
