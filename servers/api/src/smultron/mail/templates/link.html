{#- Mail clients support only tables and inline styles reliably. -#}
{%- set font = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, Helvetica, Arial, sans-serif" -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ content.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #000000 !important; }
      .card { background: #1c1c1e !important; }
      .text { color: #ffffff !important; }
      .secondary { color: #ababb2 !important; border-color: #38383a !important; }
      .link { color: #5aabff !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f5f5f7;">
  <div style="display: none; max-height: 0; overflow: hidden;">{{ content.body }}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-family: {{ font }};">
    <tr>
      <td align="center" style="padding: 24px 12px;">
        <table class="card" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; background: #ffffff; border-radius: 20px; text-align: left;">
          <tr>
            <td>
              <img src="cid:{{ banner_content_id }}" width="520" alt="Smultron" style="display: block; width: 100%; height: auto; border-radius: 20px 20px 0 0;">
            </td>
          </tr>
          <tr>
            <td style="padding: 28px 24px 24px;">
              <h1 class="text" style="margin: 0 0 12px; color: #111114; font-size: 26px; line-height: 32px; letter-spacing: -0.4px;">{{ content.heading }}</h1>
              <p class="text" style="margin: 0 0 24px; color: #111114; font-size: 16px; line-height: 24px;">{{ content.body }}</p>
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                <tr>
                  <td align="center" bgcolor="#0066d6" style="border-radius: 14px;">
                    <a href="{{ link }}" target="_blank" style="display: block; padding: 15px 20px; color: #ffffff; font-size: 17px; font-weight: 600; line-height: 22px; text-decoration: none;">{{ content.button }}</a>
                  </td>
                </tr>
              </table>
              <p class="secondary" style="margin: 16px 0 20px; color: #62626a; font-size: 14px; line-height: 21px;">{{ content.validity }} {{ texts.mail.not_requested }}</p>
              <p class="secondary" style="margin: 0; padding-top: 16px; border-top: 1px solid #e3e3e8; color: #62626a; font-size: 13px; line-height: 19px;">
                {{ texts.mail.copy_link }}<br>
                <a class="link" href="{{ link }}" target="_blank" style="color: #0066d6; word-break: break-all;">{{ link }}</a>
              </p>
            </td>
          </tr>
        </table>
        <p class="secondary" style="margin: 20px 0 0; color: #62626a; font-size: 13px; line-height: 19px;">
          <strong>Smultron</strong> · {{ texts.common.tagline }}<br>
          {{ operator_name }}, {{ operator_address }}
        </p>
      </td>
    </tr>
  </table>
</body>
</html>
