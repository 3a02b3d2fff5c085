import type { Point } from '@/lib/utils/point'

/** Angles are degrees. Directions are as the user sees the screen: right and up are positive. */
export type Face = {
  /** Where the nose points, along the screen's axes, however the head is rolled. */
  yaw: number
  pitch: number
  /** The head's anticlockwise tilt against the screen. */
  roll: number
  /** The eyes against the head, along the face's own axes. */
  eyeYaw: number
  eyePitch: number
  /** The middle of the head, in centimetres from the camera. */
  x: number
  y: number
  z: number
  /** Scores from 0 to 1. */
  blinkLeft: number
  blinkRight: number
  squintLeft: number
  squintRight: number
  smile: number
}

/** Part of the picture: mean brightness, its spread and the share blown out, each from 0 to 1. */
export type RegionLight = { luma: number; contrast: number | null; clipped: number }

export type Light = {
  /** Where the face is, or was last seen. */
  face: RegionLight | null
  frame: RegionLight
  /** The camera's APEX brightness value: about 2 in a room, 7 under cloud and 10 in sun. */
  brightness: number | null
}

/** `at` is in milliseconds. */
export type FaceFrame = {
  at: number
  face: Face | null
  light: Light | null
  /** The edge of the screen that holds the camera, as a step from the screen's middle. */
  cameraSide?: Point
}

export const FRAME_MS = 1000 / 60

/** A longer wait between frames is a dropout. */
export const LONGEST_FRAME_MS = 110

/** A frame with a face in it. `frameMs` is the time that it vouches for, dropouts left out. */
export type Sighting = { at: number; frameMs: number; face: Face; light: Light | null }
