appId: app.smultron
name: A sign-in link reaches the server on a cold start
---
- clearState
- stopApp
- openLink: smultron://auth?code=already-used
- runFlow:
    when:
      visible: Open in .Smultron.*
    commands:
      - tapOn: Open
- extendedWaitUntil:
    visible: This link no longer works
    timeout: 60000
- tapOn: Back to sign-in
- assertVisible: Send me a link
