import type { Area } from '../camera/area';
import { cellOf } from './cells';
import { activations, ALPHABET, unpackModel, type CharacterModel } from './character-model';
import storedModel from './character-model.json';
import { findRows, type Row } from './character-rows';
import { evenLight, type GreyImage } from './grey-image';
import { findMarks } from './ink-marks';
import { pickMrzRows } from './mrz-rows';

/** A character is reported only if the model is this sure of it. */
const LEAST_CONFIDENCE = 0.7;

const model: CharacterModel = unpackModel(storedModel);

function characterIn(cell: Float32Array): string {
  const chances = activations(model, cell).pop() ?? new Float32Array();
  const chanceOf = (character: string): number => chances[ALPHABET.indexOf(character)] ?? 0;
  const best = ALPHABET.charAt(chances.indexOf(Math.max(...chances)));
  // Doubt between O and 0 is settled later, by position and check digit.
  const confidence = 'O0'.includes(best) ? chanceOf('O') + chanceOf('0') : chanceOf(best);
  return confidence >= LEAST_CONFIDENCE ? best : '?';
}

function boxOf(row: Row): Area {
  const [start, end] = [row.centreOf(-0.5), row.centreOf(row.count - 0.5)];
  return {
    x: start.x,
    y: (start.y + end.y - row.height) / 2,
    width: end.x - start.x,
    height: row.height,
  };
}

/**
 * The lines of the MRZ in a picture, with `?` where unsure, and where they are. There may be none.
 */
export function recogniseMrz(frame: GreyImage): { text: string; boxes: Area[] } {
  const image = evenLight(frame, Math.round(frame.width / 75));
  const rows = pickMrzRows(findRows(findMarks(image)));
  const lines = rows.map((row) =>
    Array.from({ length: row.count }, (_, at) => characterIn(cellOf(image, row, at))).join(''),
  );
  return { text: lines.join('\n'), boxes: rows.map(boxOf) };
}
