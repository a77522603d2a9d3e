appId: app.smultron
name: A new install shows Sign-in, although the iOS keychain survives
---
- runFlow: ../subflows/signIn.yaml
- launchApp:
    clearState: true
- assertVisible: Send me a link
- assertNotVisible: Search a town or place
