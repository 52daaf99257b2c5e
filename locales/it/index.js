import backup from './backup.json' with { type: 'json' };
import cases from './cases.json' with { type: 'json' };
import catalogue from './catalogue.json' with { type: 'json' };
import classifier from './classifier.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import documents from './documents.json' with { type: 'json' };
import hazard from './hazard.json' with { type: 'json' };
import hazardPoints from './hazardPoints.json' with { type: 'json' };
import lab from './lab.json' with { type: 'json' };
import labels from './labels.json' with { type: 'json' };
import laws from './laws.json' with { type: 'json' };
import mixing from './mixing.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import storage from './storage.json' with { type: 'json' };
import tools from './tools.json' with { type: 'json' };

export default {
    backup,
    cases,
    catalogue,
    classifier,
    common,
    documents,
    hazard,
    hazardPoints,
    lab,
    labels,
    laws,
    mixing,
    settings,
    storage,
    tools,
};
