import {
  LinearFilter,
  Mesh,
  PlaneGeometry,
  RepeatWrapping,
  ShaderMaterial,
  Vector2,
  type Texture,
} from 'three';
import { toRadians } from '@/geo/angles';
import { getFocalLength, type PanoramaView, type Viewport } from '../view';

const VERTEX_SHADER = `
  uniform vec2 halfExtent;
  uniform float pitch;
  varying vec3 ray;

  void main() {
    vec2 point = position.xy * halfExtent;
    ray = vec3(point.x, sin(pitch) + point.y * cos(pitch), cos(pitch) - point.y * sin(pitch));
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

const FRAGMENT_SHADER = `
  #include <common>
  uniform sampler2D panorama;
  uniform float yaw;
  uniform float opacity;
  varying vec3 ray;

  void main() {
    float longitude = yaw + atan(ray.x, ray.z);
    float latitude = atan(ray.y, length(ray.xz));
    vec2 coordinates = vec2(0.5 + longitude / PI2, 0.5 - latitude / PI);
    gl_FragColor = vec4(texture2D(panorama, coordinates).rgb, opacity);
  }
`;

/**
 * Fills the canvas with an equirectangular image. Unlike a textured sphere, it is exact at the
 * poles and has its own view, so an outgoing scene holds still while the next one fades in.
 */
export class PanoramaLayer {
  readonly sceneKey: string;
  readonly mesh: Mesh<PlaneGeometry, ShaderMaterial>;
  private readonly uniforms;

  constructor(sceneKey: string, texture: Texture) {
    // expo-gl flips rows on the CPU, and does so without checking that the decode succeeded.
    texture.flipY = false;
    texture.generateMipmaps = false;
    texture.minFilter = LinearFilter;
    texture.wrapS = RepeatWrapping;

    this.sceneKey = sceneKey;
    this.uniforms = {
      panorama: { value: texture },
      halfExtent: { value: new Vector2() },
      yaw: { value: 0 },
      pitch: { value: 0 },
      opacity: { value: 0 },
    };
    const material = new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      transparent: true,
      depthTest: false,
    });
    this.mesh = new Mesh(new PlaneGeometry(2, 2), material);
    this.mesh.frustumCulled = false;
  }

  get opacity(): number {
    return this.uniforms.opacity.value;
  }

  set opacity(opacity: number) {
    this.uniforms.opacity.value = opacity;
  }

  setView(view: PanoramaView, viewport: Viewport): void {
    this.uniforms.halfExtent.value
      .set(viewport.width, viewport.height)
      .divideScalar(2 * getFocalLength(view, viewport));
    this.uniforms.yaw.value = toRadians(view.yaw);
    this.uniforms.pitch.value = toRadians(view.pitch);
  }

  dispose(): void {
    this.mesh.removeFromParent();
    this.mesh.geometry.dispose();
    this.mesh.material.dispose();
    this.uniforms.panorama.value.dispose();
  }
}
