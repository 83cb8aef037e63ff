<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="x-apple-disable-message-reformatting" />
    <title>$subject</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page {
          background-color: #0f1020 !important;
        }
        .card {
          background-color: #191b2e !important;
          border-color: #2a2d47 !important;
        }
        .code {
          background-color: #2b2757 !important;
        }
        .text {
          color: #f1f3fb !important;
        }
        .muted {
          color: #a3abc4 !important;
        }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 0; background-color: #f7f9ff">
    <table
      class="page"
      role="presentation"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="background-color: #f7f9ff"
    >
      <tr>
        <td align="center" style="padding: 24px 12px">
          <!--[if mso]><table role="presentation" width="560"><tr><td><![endif]-->
          <table
            role="presentation"
            width="100%"
            cellpadding="0"
            cellspacing="0"
            style="
              max-width: 560px;
              table-layout: fixed;
              text-align: left;
              word-wrap: break-word;
            "
          >
            $logo_row
            <tr>
              <td
                class="text"
                style="
                  padding: 0 4px 16px;
                  font-family: $font_family;
                  font-size: 17px;
                  line-height: 24px;
                  font-weight: 700;
                  color: #0f172a;
                "
              >
                $center_name
              </td>
            </tr>
            <tr>
              <td
                class="card text"
                style="
                  padding: 24px 24px 8px;
                  border: 1px solid #e8ebf5;
                  border-radius: 16px;
                  background-color: #ffffff;
                  font-family: $font_family;
                  font-size: 16px;
                  line-height: 24px;
                  color: #0f172a;
                "
              >
                <h1
                  style="margin: 0 0 16px; font-size: 22px; line-height: 28px"
                >
                  $subject
                </h1>
                $content
              </td>
            </tr>
            <tr>
              <td
                class="muted"
                style="
                  padding: 16px 4px 0;
                  font-family: $font_family;
                  font-size: 13px;
                  line-height: 20px;
                  color: #5b6880;
                "
              >
                $signature
              </td>
            </tr>
          </table>
          <!--[if mso]></td></tr></table><![endif]-->
        </td>
      </tr>
    </table>
  </body>
</html>
