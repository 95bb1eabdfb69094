import { adultCpr } from './articles/adultCpr';
import { aerialRescue } from './articles/aerialRescue';
import { afterAnAccident } from './articles/afterAnAccident';
import { anchorsAndBackup } from './articles/anchorsAndBackup';
import { beforeYouClimb } from './articles/beforeYouClimb';
import { chainsawBasics } from './articles/chainsawBasics';
import { cuttingInTheTree } from './articles/cuttingInTheTree';
import { gearChecks } from './articles/gearChecks';
import { groundAndMachines } from './articles/groundAndMachines';
import { powerLineContact } from './articles/powerLineContact';
import { powerLines } from './articles/powerLines';
import { publicAndDropZones } from './articles/publicAndDropZones';
import { severeBleeding } from './articles/severeBleeding';
import { shockLoading } from './articles/shockLoading';
import { weather } from './articles/weather';
import { whatToWear } from './articles/whatToWear';
import { wildlife } from './articles/wildlife';

/** In display order within each group. */
export const ARTICLES = [
  severeBleeding,
  aerialRescue,
  adultCpr,
  powerLineContact,
  beforeYouClimb,
  anchorsAndBackup,
  chainsawBasics,
  cuttingInTheTree,
  shockLoading,
  afterAnAccident,
  whatToWear,
  gearChecks,
  powerLines,
  publicAndDropZones,
  weather,
  groundAndMachines,
  wildlife,
];

export type BundledArticle = (typeof ARTICLES)[number];
