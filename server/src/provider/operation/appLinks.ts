// The files by which iOS and Android learn that this server's links may open the phone app.
import {z} from 'zod';
import {SCREEN_PATHS} from '#common/screenPaths';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';

const appLinkSettings = z.object({
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the team ID, a dot and the bundle identifier')
    .optional(),
  ANDROID_APP_ID: z.string().default('com.cableaccount.app'),
  ANDROID_CERT_SHA256: z
    .string()
    .transform(list => list.split(',').map(each => each.trim().toUpperCase()))
    .refine(
      prints => prints.every(print => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(print)),
      'must be SHA-256 fingerprints such as 14:6D:…:E5, with commas between them',
    )
    .optional(),
});

declare module '../../platform/settings' {
  interface Settings extends z.infer<typeof appLinkSettings> {}
}

const linkedPaths = Object.values(SCREEN_PATHS).map(path => ({
  '/': `/${path.replace(/:\w+/g, '*')}`,
}));

export const appLinks: Feature = {
  settings: appLinkSettings.shape,
  routes: [
    route({
      method: 'get',
      path: '/.well-known/apple-app-site-association',
      summary: 'The links that the iOS app opens; none until IOS_APP_ID is set',
      access: 'public',
      reply: z.looseObject({}),
      handle: async (_, {settings: {IOS_APP_ID}}) => ({
        applinks: {details: IOS_APP_ID ? [{appIDs: [IOS_APP_ID], components: linkedPaths}] : []},
      }),
    }),
    route({
      method: 'get',
      path: '/.well-known/assetlinks.json',
      summary: 'The Android app that may open links; none until ANDROID_CERT_SHA256 is set',
      access: 'public',
      reply: z.array(z.looseObject({})),
      async handle(_, {settings: {ANDROID_APP_ID, ANDROID_CERT_SHA256}}) {
        const target = {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        };
        const relation = ['delegate_permission/common.handle_all_urls'];
        return ANDROID_CERT_SHA256 ? [{relation, target}] : [];
      },
    }),
  ],
};
