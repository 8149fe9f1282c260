import { getInstallSteps, type InstallTarget, USB_ROUTE_NOTE } from './installSteps';
import { formatZipFileName } from './slots';

/** Returns the text of the zip's README.txt, with CRLF line ends for older Windows editors. */
export function formatReadme(worldName: string, slot: number): string {
  const zipFileName = formatZipFileName(worldName, slot);
  const formatSection = (heading: string, target: InstallTarget, ...notes: string[]): string[] => [
    heading,
    ...notes,
    ...getInstallSteps(target, slot, zipFileName).map((step, index) => `${index + 1}. ${step}`),
    '',
  ];

  return [
    worldName,
    'A world for WorldBox, made with Terraquill, an unofficial fan app.',
    '',
    ...formatSection('ON ANDROID', 'android'),
    ...formatSection('ON ANDROID, OVER USB', 'usb', USB_ROUTE_NOTE),
    ...formatSection('FROM AN IPHONE OR IPAD', 'ios'),
    ...formatSection('ON A COMPUTER', 'pc'),
  ].join('\r\n');
}
