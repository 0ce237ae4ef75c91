import { Texture, type Mesh, type ShaderMaterial } from 'three';
import { LayerStack } from './LayerStack';

const VIEWPORT = { width: 400, height: 800 };

function advanceFrames(stack: LayerStack, frameCount: number, { yaw = 0, frameMs = 50 } = {}) {
  for (let index = 0; index < frameCount; index += 1) {
    stack.advanceFrame({ yaw, pitch: 0, fieldOfView: 90 }, VIEWPORT, frameMs);
  }
}

function pushImage(stack: LayerStack, sceneKey: string) {
  const texture = new Texture();
  const onFadeEnd = jest.fn();
  stack.pushImage(sceneKey, texture, onFadeEnd);
  return { dispose: jest.spyOn(texture, 'dispose'), onFadeEnd };
}

function listUniforms(stack: LayerStack, name: string) {
  return stack.group.children.map(
    mesh => (mesh as Mesh<never, ShaderMaterial>).material.uniforms[name].value,
  );
}

function createStackWithScene() {
  const stack = new LayerStack();
  const first = pushImage(stack, 'first');
  advanceFrames(stack, 8);
  return { stack, first };
}

it('is halfway through a cross-fade after 200 ms', () => {
  const { stack } = createStackWithScene();
  pushImage(stack, 'second');
  advanceFrames(stack, 4);
  expect(listUniforms(stack, 'opacity')).toEqual([1, 0.5]);
});

it('does not skip the fade after an idle period', () => {
  const { stack } = createStackWithScene();
  pushImage(stack, 'second');
  advanceFrames(stack, 1, { frameMs: 60_000 });
  expect(listUniforms(stack, 'opacity')).toEqual([1, 0.125]);
});

it('disposes the covered texture when the fade ends', () => {
  const { stack, first } = createStackWithScene();
  pushImage(stack, 'second');
  advanceFrames(stack, 8);
  expect(first.dispose).toHaveBeenCalledTimes(1);
  expect(listUniforms(stack, 'opacity')).toEqual([1]);
});

it('holds the outgoing scene still', () => {
  const { stack } = createStackWithScene();
  pushImage(stack, 'second');
  advanceFrames(stack, 1, { yaw: 180 });
  expect(listUniforms(stack, 'yaw')).toEqual([0, Math.PI]);
});

it('turns the preview and the full image of one scene together', () => {
  const { stack } = createStackWithScene();
  pushImage(stack, 'first');
  advanceFrames(stack, 1, { yaw: 180 });
  expect(listUniforms(stack, 'yaw')).toEqual([Math.PI, Math.PI]);
});

it('reports only the last fade when one interrupts another', () => {
  const { stack } = createStackWithScene();
  const second = pushImage(stack, 'second');
  advanceFrames(stack, 2);
  const third = pushImage(stack, 'third');
  advanceFrames(stack, 20);
  expect(second.onFadeEnd).not.toHaveBeenCalled();
  expect(third.onFadeEnd).toHaveBeenCalledTimes(1);
});

it('disposes its textures when cleared', () => {
  const { stack, first } = createStackWithScene();
  stack.clear();
  expect(first.dispose).toHaveBeenCalledTimes(1);
});
