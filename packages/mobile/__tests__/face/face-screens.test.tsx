import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { InferenceSession } from 'onnxruntime-react-native';
import { useState, type ReactElement } from 'react';
import { request } from 'react-native-permissions';

import { HOUR_MS } from '@identity-check/common';

import { FaceCheck } from '../../src/components/Face/FaceCheck';
import { LiveSelfie } from '../../src/components/Face/LiveSelfie';
import type { Picture } from '../../src/provider/documents/types';
import { startLanguages } from '../../src/provider/language/i18n';
import { vault } from '../../src/provider/storage/device-vault';
import { undisposed } from '../support/fakes/frame-output';
import { nativeModules } from '../support/fakes/native-modules';
import {
  followSelfiePrompts,
  SELFIE,
  selfieCameraOpens,
  showFace,
  until,
} from '../support/live-face';

const Stack = createNativeStackNavigator();
const PHOTO = { format: 'jpeg', bytes: Buffer.from(SELFIE.base64, 'base64') } as const;
const [onDone, onOtherWay, runModel] = [jest.fn(), jest.fn(), jest.fn()];

const pause = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const see = (text: string | RegExp) => until(() => screen.queryByText(text), pause);
const press = async (name: string) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const show = (body: ReactElement) =>
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Face">{() => body}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

function SelfieStep() {
  const [isDone, setIsDone] = useState(false);
  const finish = (selfie: Picture) => {
    onDone(selfie);
    setIsDone(true);
  };
  return isDone ? null : <LiveSelfie onCaptured={finish} onUnavailable={onOtherWay} />;
}

/** The chip's photo lies at 0 on a line, and each selfie at the given distance from it. */
function embedAt(distance: number) {
  const at = (value: number) => ({ embedding: { data: Float32Array.of(value), dims: [1, 1] } });
  runModel.mockImplementation(async () => at(runModel.mock.calls.length % 2 ? 0 : distance));
}

async function showFaceCheck(photo = PHOTO) {
  await showFace(0, pause);
  show(<FaceCheck chipPhoto={photo} onPassed={onDone} onUseQuick={onOtherWay} />);
}

beforeAll(() => startLanguages('en'));
beforeEach(async () => {
  await vault.erase();
  jest.useFakeTimers();
  [onDone, onOtherWay, runModel].forEach((mock) => mock.mockReset());
  jest
    .mocked(InferenceSession.create)
    .mockResolvedValue({ inputNames: ['pixels'], run: runModel } as never);
});
afterEach(() => jest.useRealTimers());

test('following the prompts gives one selfie, and frees every frame', async () => {
  show(<SelfieStep />);
  await followSelfiePrompts(pause);
  expect(onDone.mock.calls).toEqual([[{ base64: SELFIE.base64, width: 480, height: 640 }]]);
  expect(undisposed.size).toBe(0);
});

test('a face that never turns times out, and after twice there is another way on', async () => {
  show(<SelfieStep />);
  for (const round of [1, 2]) {
    await selfieCameraOpens(pause);
    while (!screen.queryByText(/Turn your head/)) await showFace(0, pause);
    await act(() => pause(20_000));
    expect(screen.getByText(/We did not see your head turn/)).toBeTruthy();
    expect(screen.queryAllByText('Continue without a selfie')).toHaveLength(round - 1);
    await press(round === 1 ? 'Try again' : 'Continue without a selfie');
  }
  expect(onOtherWay).toHaveBeenCalledTimes(1);
  expect(onDone).not.toHaveBeenCalled();
});

test('a denied camera offers the settings and a way on, and no stand-in', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');
  show(<SelfieStep />);
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect(screen.queryByText(/stand-in/)).toBeNull();
  await press('Continue without a selfie');
  expect(onOtherWay).toHaveBeenCalledTimes(1);
});

test('a failing detector is reported', async () => {
  show(<SelfieStep />);
  await selfieCameraOpens(pause);
  nativeModules.NativeFaceLandmarks.detect.mockRejectedValueOnce(new Error('no model'));
  await showFace(0, pause);
  await see('The face check could not run.');
  expect(screen.getByRole('button', { name: 'Continue without a selfie' })).toBeTruthy();
});

test('a matching face passes with its score, from the bundled model', async () => {
  embedAt(0.3);
  await showFaceCheck();
  await followSelfiePrompts(pause);
  await until(() => onDone.mock.calls.length, pause);
  expect(onDone.mock.calls[0][0].score).toBeCloseTo(0.946, 3);
  expect(InferenceSession.create).toHaveBeenCalledWith('file:///a b.onnx');
  expect(runModel.mock.calls[0][0].pixels.dims).toEqual([1, 150, 150, 3]);
});

test('three mismatches lock the check, which opens by itself an hour later', async () => {
  embedAt(0.7);
  nativeModules.NativeDevice.uptimeMs.mockReturnValue(1000);
  await showFaceCheck();
  for (const left of [2, 1]) {
    await followSelfiePrompts(pause);
    await see(new RegExp(`Attempts left: ${left}`));
    await press('Try again');
  }
  await followSelfiePrompts(pause);
  await see('Too many attempts. Try again in 60 minutes.');
  expect(onDone).not.toHaveBeenCalled();

  nativeModules.NativeDevice.uptimeMs.mockReturnValue(1000 + HOUR_MS);
  await act(() => pause(15_000));
  await selfieCameraOpens(pause);
  expect(screen.queryByText(/Too many attempts/)).toBeNull();
});

test("a chip's photo that can't be read leads to Quick", async () => {
  await showFaceCheck({ ...PHOTO, bytes: Buffer.from('not a picture') });
  await see(/cannot be used to check your face/);
  await press('Use Quick instead');
  expect(onOtherWay).toHaveBeenCalledTimes(1);
});
