import { Router } from 'express';

function buildAppleAssociation({ appId, appleTeamId }) {
  const appIDs = appleTeamId ? [`${appleTeamId}.${appId}`] : [];
  return {
    applinks: { details: [{ appIDs, components: [{ '/': '/join/*' }] }] },
    webcredentials: { apps: appIDs },
  };
}

function buildAssetLinks({ appId, androidFingerprints }) {
  if (androidFingerprints.length === 0) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}

/** The files by which iOS and Android let the app use this domain's passkeys and invite links. */
export const associationRouter = Router();

associationRouter.get('/apple-app-site-association', (req, res) => {
  res.json(buildAppleAssociation(req.context.settings.phoneApps));
});

associationRouter.get('/assetlinks.json', (req, res) => {
  res.json(buildAssetLinks(req.context.settings.phoneApps));
});
