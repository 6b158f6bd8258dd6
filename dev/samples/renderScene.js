import {createRandom} from './createRandom';
import {encodeJpeg} from './encodeJpeg';
import {drawAutumnPark} from './scenes/autumnPark';
import {drawBalloons} from './scenes/balloons';
import {drawBeach} from './scenes/beach';
import {drawBirthday} from './scenes/birthday';
import {drawCabin} from './scenes/cabin';
import {drawCafe} from './scenes/cafe';
import {drawCampfire} from './scenes/campfire';
import {drawCityNight} from './scenes/cityNight';
import {drawConcert} from './scenes/concert';
import {drawFireworks} from './scenes/fireworks';
import {drawHarbor} from './scenes/harbor';
import {drawHike} from './scenes/hike';
import {drawLake} from './scenes/lake';
import {drawLighthouse} from './scenes/lighthouse';
import {drawPicnic} from './scenes/picnic';
import {drawPizza} from './scenes/pizza';
import {drawRainyWindow} from './scenes/rainyWindow';
import {drawRamen} from './scenes/ramen';

const SCENES = {
  cafe: drawCafe,
  birthday: drawBirthday,
  picnic: drawPicnic,
  pizza: drawPizza,
  ramen: drawRamen,
  hike: drawHike,
  beach: drawBeach,
  campfire: drawCampfire,
  lake: drawLake,
  autumnPark: drawAutumnPark,
  cabin: drawCabin,
  balloons: drawBalloons,
  lighthouse: drawLighthouse,
  cityNight: drawCityNight,
  fireworks: drawFireworks,
  harbor: drawHarbor,
  concert: drawConcert,
  rainyWindow: drawRainyWindow,
};
const SEED = 7;

export const SCENE_NAMES = Object.keys(SCENES);

export const getSceneUrl = name => {
  const shapes = SCENES[name](createRandom(SEED)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${shapes}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};

/** Rasterizes a sample scene to a JPEG Blob. */
export const renderScene = async name => {
  const image = new Image();
  image.src = getSceneUrl(name);
  await image.decode();
  return encodeJpeg(image);
};
