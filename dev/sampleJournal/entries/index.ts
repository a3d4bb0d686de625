import { week01 } from './week01';
import { week02 } from './week02';
import { week03 } from './week03';
import { week04 } from './week04';
import { week05 } from './week05';
import { week06 } from './week06';
import { week07 } from './week07';
import { week08 } from './week08';
import { week09 } from './week09';
import { week10 } from './week10';

/** Invented text, oldest first. It names no weekday or season, because the dates follow today. */
export const SAMPLE_ENTRIES = [
  week01,
  week02,
  week03,
  week04,
  week05,
  week06,
  week07,
  week08,
  week09,
  week10,
].flat();
